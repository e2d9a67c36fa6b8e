import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { PullDownMenuProps } from '../../src/services/pullDownMenu';

export function FakePullDownMenu({ label, actions, children }: PullDownMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        actions.map((action) => (
          <Pressable
            key={action.title}
            role="menuitem"
            onPress={() => {
              setIsOpen(false);
              action.onSelect();
            }}
          >
            <Text>{action.title}</Text>
          </Pressable>
        ))}
    </View>
  );
}
