import type { ReactElement } from 'react';

import type { DateFieldProps } from '@/components/setup/date-field';
import { TOUCH, corner, face, palette, space, typeSize } from '@/constants/tokens';

/** The browser's date picker, as the phone's has no web build. */
export function DateField({ day, onChange }: DateFieldProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      value={day}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

const style = {
  minHeight: TOUCH,
  paddingInline: space.gutter,
  border: `1px solid ${palette.outline}`,
  borderRadius: corner.md,
  font: `${typeSize.lead}px ${face.text}`,
};
