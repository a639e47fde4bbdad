import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { common } from '@/components/ui/common';
import { Grid } from '@/components/ui/grid';
import { Caption } from '@/components/ui/txt';
import type { Menu, Option } from '@/game/entry/menus';
import type { EntryPick } from '@/game/entry/pick';

export type OnPick = (pick: EntryPick) => void;

function ActionChoice({
  action,
  code,
  words,
  label,
  enabled,
  selected,
  onPick,
}: Option & { onPick: OnPick }): ReactElement {
  return (
    <Choice
      outlined
      figure={code}
      figureKind="figure"
      words={words}
      aria-label={label}
      selected={selected}
      disabled={!enabled}
      style={common.grow}
      onPress={() => onPick({ action })}
    />
  );
}

/** The actions on offer, each code with its words. */
export function ActionMenu({
  menu: { question, options, more },
  onPick,
}: {
  menu: Menu;
  onPick: OnPick;
}): ReactElement {
  return (
    <View style={common.tight}>
      {!!question && <Caption>{question}</Caption>}
      <Grid columns={options.length === 2 ? 2 : 3}>
        {options.map((option) => (
          <ActionChoice key={option.action} {...option} onPick={onPick} />
        ))}
        {more && (
          <Choice
            words="More…"
            aria-label="More"
            selected={false}
            style={common.grow}
            onPress={() => onPick({ expanded: true })}
          />
        )}
      </Grid>
    </View>
  );
}
