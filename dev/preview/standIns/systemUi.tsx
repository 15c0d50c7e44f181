import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './systemUi.css';

const NOTICE_DURATION_MS = 4000;

/** Renders above the app, as a phone's own UI does. Returns the function that removes it. */
export function showSystemUi(content: ReactNode): () => void {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(content);
  return () => {
    root.unmount();
    container.remove();
  };
}

export function showSystemNotice(title: string, detail: string): void {
  const removeNotice = showSystemUi(
    <div className="system-notice" role="status">
      <strong>{title}</strong>
      {detail}
    </div>,
  );
  setTimeout(removeNotice, NOTICE_DURATION_MS);
}
