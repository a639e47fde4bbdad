import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { common } from '@/components/ui/common';
import { Caption } from '@/components/ui/txt';

/** A titled row of a few options, of which one is chosen. */
export function Segments<T extends string | number>({
  title,
  options,
  value,
  words,
  onChange,
}: {
  title: string;
  options: readonly T[];
  value: T | null;
  words: (option: T) => string;
  onChange: (option: T) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={title} style={common.tight}>
      <Caption>{title}</Caption>
      <View style={common.wrap}>
        {options.map((option) => (
          <Choice
            key={option}
            words={words(option)}
            selected={option === value}
            style={common.grow}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
