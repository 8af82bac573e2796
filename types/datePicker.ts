export interface DatePickerProps {
  mode: 'date' | 'datetime';
  /** Accessibility label of the field that is being edited. */
  label: string;
  value: Date;
  /** 0 is Sunday. */
  weekStart: number;
  uses24HourClock: boolean;
  accentColor: string;
  /** On iOS a sheet covers every popover, so the picker must not open one. */
  isInSheet: boolean;
  onChange: (value: Date) => void;
  /** Called by a picker that closes itself, as Android's dialogs do. */
  onClose: () => void;
}
