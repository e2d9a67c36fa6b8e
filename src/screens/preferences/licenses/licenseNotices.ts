import packageLicenses from './packageLicenses.generated.json';

export interface LicenseNotice {
  name: string;
  license: string;
  paragraphs: string[];
}

/** ML Kit is a native dependency, so no npm package carries its terms. */
const ML_KIT_NOTICE: LicenseNotice = {
  name: 'Google ML Kit',
  license: 'ML Kit Terms of Service',
  paragraphs: [
    'Sheetlark recognises text with ML Kit, which Google provides under the ML Kit Terms of Service and the Google APIs Terms of Service.',
    'developers.google.com/ml-kit/terms',
    'developers.google.com/terms',
  ],
};

export function listLicenseNotices(): LicenseNotice[] {
  const packageNotices = packageLicenses.notices.map(({ name, license, paragraphIndexes }) => ({
    name,
    license,
    paragraphs: paragraphIndexes.map((index) => packageLicenses.paragraphs[index]),
  }));
  return [ML_KIT_NOTICE, ...packageNotices];
}
