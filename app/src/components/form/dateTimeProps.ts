import type { IsoDate } from '@sonaluna/domain';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** The field holds `YYYY-MM-DD` or `HH:mm`: text, which no time zone can shift. */
export type DateTimeFieldProps<Values extends FieldValues, Checked> = {
  control: Control<Values, unknown, Checked>;
  name: FieldPathByValue<Values, string | undefined>;
  mode: 'date' | 'time';
  label: string;
  placeholder: string;
  /** Where a phone's picker stands while the field is empty. */
  opensAt: string;
  hint?: string;
  range?: { earliest: IsoDate; latest: IsoDate };
};
