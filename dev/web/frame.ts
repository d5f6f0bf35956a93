// The app's root and each of its modals are children of <body>; containment keeps them in the frame.
const STYLE = `<style>
  #stack-note { display: none; }
  @media (min-width: 700px) and (min-height: 520px) {
    body {
      --frame-left: min(50vw - 195px, 100vw - 680px);
      background: linear-gradient(160deg, #070c1f, #24174a 60%, #4b2480);
    }
    #root, body > div:has([aria-modal]) {
      position: fixed; inset: 0 auto 0 var(--frame-left); margin: auto 0;
      width: 390px; height: min(844px, 100vh - 40px);
      border-radius: 32px; contain: strict;
    }
    #root {
      outline: 9px solid #05060f; outline-offset: -1px;
      box-shadow: 0 0 0 9px #4a4470, 0 30px 80px #0009;
    }
    #stack-note {
      display: block; position: fixed; top: 50%; left: calc(var(--frame-left) + 436px);
      width: 224px; transform: translateY(-50%);
      font: 15px/1.5 system-ui, sans-serif; color: #d5d3e8;
    }
    #stack-note strong { font: 28px Georgia, serif; color: #fff; }
    #stack-note a {
      display: inline-block; padding: 11px 22px; border-radius: 99px;
      background: #f5d98b; color: #170c2c; font-weight: 600; text-decoration: none;
    }
  }
</style>`;

// react-native-web takes the window's size from the visual viewport.
const SIZE_SCRIPT = `<script>
  for (const [side, ofRoot] of [['width', 'clientWidth'], ['height', 'clientHeight']]) {
    Object.defineProperty(visualViewport, side, {
      get: () => document.getElementById('stack-note').clientWidth
        ? document.getElementById('root')[ofRoot] / visualViewport.scale
        : Reflect.get(VisualViewport.prototype, side, visualViewport),
    });
  }
</script>`;

const note = (deskUrl: string) => `<aside id="stack-note" lang="en">
  <strong>Sonaluna</strong>
  <p>This copy runs on your computer. Its mail arrives in a local inbox, and its store charges nothing.</p>
  <a href="${deskUrl}" target="_blank">Open the inbox</a>
</aside>`;

const ROOT = '<div id="root"></div>';

/** On a wide screen, shows the app phone-sized beside a link to the inbox. A phone sees no change. */
export const framePage = (html: string, deskUrl: string): string =>
  html.replace('</head>', `${STYLE}</head>`).replace(ROOT, ROOT + note(deskUrl) + SIZE_SCRIPT);
