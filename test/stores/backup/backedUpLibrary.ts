import { launchSession } from '../../support/storage/testDevice';

/** Returns a session with a filed worksheet and an unfiled group, and their backup. */
export async function createBackedUpLibrary() {
  const session = await launchSession();
  const folder = await session.getLibrary().createFolder('Math');
  const worksheet = await session.createItem('Fractions', ['fractions image'], folder.id);
  const group = await session.createItem('Lectura 📖', ['page 1', 'page 2']);
  await session.saveAnswer(worksheet.id, '¾');
  await session.saveAnswer(group.pages[1].id, 'mañana');
  return { ...session, folder, worksheet, group, archive: await session.createArchive() };
}
