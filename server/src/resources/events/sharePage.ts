import type { Config } from '../../config.js';

export function getShareUrl({ publicUrl }: Config, eventId: string): string {
  return `${publicUrl}/e/${eventId}`;
}

/** Reads nothing from the database, so it reveals neither the event's details nor its existence. */
export function renderSharePage(eventId: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:title" content="You’re invited on a walk">
<meta property="og:description" content="Open Pramble to see when and where.">
<title>You’re invited on a walk · Pramble</title>
<style>
  :root { color-scheme: light dark; --page: #fff; --text: #111827; --muted: #59636b;
    --accent: #00707a; --tint: #dff8f5; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #101214; --text: #f9fafb; --muted: #a9b3bb; --accent: #40e0d0; --tint: #12332f; }
  }
  body { display: grid; place-items: center; min-height: 100vh; margin: 0; text-align: center;
    font: 1rem/1.5 system-ui, sans-serif; background: var(--page); color: var(--text); }
  main { max-width: 22rem; padding: 1.5rem; }
  svg { width: 3.5rem; padding: 2rem; border-radius: 50%; background: var(--tint); fill: none;
    stroke: var(--accent); stroke-width: 1.75; stroke-linecap: round; stroke-linejoin: round; }
  h1 { margin: 1rem 0 0.5rem; font: 700 1.75rem/1.25 ui-rounded, system-ui, sans-serif; }
  p { margin: 0; color: var(--muted); }
  a { display: block; margin: 1.5rem 0; padding: 0.875rem; border-radius: 2rem; font-weight: 700;
    text-decoration: none; background: #40e0d0; color: #04222b; }
</style>
</head>
<body>
<main>
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <rect x="3" y="5" width="18" height="16" rx="3"/><path d="M8 3v4M16 3v4M3 10h18M9 15.5l2 2 4-4"/>
  </svg>
  <h1>You’re invited on a walk</h1>
  <p>To keep families safe, the time and place are shown only in the Pramble app.</p>
  <a href="pramble://events/${encodeURIComponent(eventId)}">Open in Pramble</a>
  <p>New to Pramble? Install the free app, then come back to this link.</p>
</main>
</body>
</html>`;
}
