/** A call whose effect on a phone lies outside the app's own screens. */
export type PlatformCall =
  | { method: 'clipboard.setString'; text: string }
  | { method: 'haptics.trigger'; type: string }
  | { method: 'keepAwake.activate' | 'keepAwake.deactivate' }
  | { method: 'linking.openSettings' }
  | { method: 'linking.openURL'; url: string }
  | { method: 'linking.sendIntent'; action: string }
  | { method: 'share.open'; fileNames: string[] };

declare global {
  interface Window {
    /** The calls since the page loaded, oldest first, for browser tests to read. */
    platformCalls: PlatformCall[];
  }
}

window.platformCalls = [];

export function recordPlatformCall(call: PlatformCall): void {
  window.platformCalls.push(call);
}
