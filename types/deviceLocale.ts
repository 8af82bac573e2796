export interface DeviceLocale {
  /** BCP 47 tag that selects the number format. */
  languageTag: string;
  decimalSeparator: string;
  /** ISO 4217 code of the device's region, if known. */
  currencyCode: string | null;
  /** 0 is Sunday. */
  weekStart: number;
  uses24HourClock: boolean;
}
