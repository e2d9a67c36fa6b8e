export interface DeviceLocale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  /** ISO 3166-1 code, such as `US`. */
  regionCode: string | null;
}

export interface LocaleProvider {
  getLocale(): DeviceLocale;
}
