// React Native installs these globals, but its type declarations omit them.

interface Performance {
  now(): number;
}

declare var performance: Performance;

declare function atob(base64Text: string): string;
