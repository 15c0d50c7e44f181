export interface AppConfig {
  /** An origin, with no trailing slash. */
  deviceBaseUrl: string;
  /** No trailing slash. */
  vendorApiBaseUrl: string;
  supportEmail: string;
}
