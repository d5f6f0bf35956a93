export const DESK_STYLE = `
  :root {
    color-scheme: light dark;
    --primary: light-dark(#8a3dc9, #c59bf2);
    --muted: light-dark(#635f74, #a9acc6);
    font: 16px/1.5 system-ui, sans-serif;
    color: light-dark(#1a1530, #f4f2fb);
    background: light-dark(#f5f5f5, #070c1f);
  }
  body { max-width: 1000px; margin: 0 auto; padding: 16px; overflow-wrap: anywhere; }
  h1, h2 { font-family: Georgia, serif; font-weight: 500; }
  h2, h3, p { margin: 0 0 8px; }
  h3 { font-size: 1em; }
  p, summary { color: var(--muted); }
  main { display: flex; flex-wrap: wrap; gap: 0 16px; }
  main > div { flex: 1 1 320px; }
  section { margin-bottom: 16px; padding: 24px; border-radius: 24px; background: light-dark(#fff, #151a33); }
  article { padding: 12px 0; border-top: 1px solid light-dark(#eae8ef, #282e4e); }
  pre { font: inherit; white-space: pre-wrap; }
  code { font-size: 2em; letter-spacing: 0.15em; color: var(--primary); user-select: all; }
  button {
    min-height: 44px; margin: 4px 8px 4px 0; padding: 0 18px; border: 0; border-radius: 22px;
    font: 600 15px system-ui, sans-serif; cursor: pointer;
    color: var(--primary); background: light-dark(#f3eafb, #2d2654);
  }
  button:active { opacity: 0.6; }
  button[aria-pressed='true'] { color: light-dark(#fff, #170c2c); background: var(--primary); }
  button[aria-pressed='true']::before { content: '✓ ' / ''; }
`;
