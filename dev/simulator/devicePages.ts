// The device's built-in web interface.
import escapeHtml from 'escape-html';
import type { SimulatedDevice } from './SimulatedDevice';
import { DEVICE_LABELS } from './simulatorControl';

export const PAGE_PATHS = { status: '/', about: '/about' } as const;

const ANNOUNCER_REMINDERS = [
  'Gear',
  'Checklist',
  'GUMPS check',
  'Flaps',
  'Speed',
  'Clearance',
  'Pump',
  'Oxygen',
  'IFR altimeter',
  'Top of descent',
  'Fuel',
  'Tank',
];
const ANNUNCIATOR_REMINDERS = [1, 2, 3, 4].map(number => `Gear reminder ${number}`);
const AUDIO_OUTPUTS = { bluetooth: 'Bluetooth', wired: 'Wired headset' };

const STYLE = `
:root { color-scheme: light dark; --page: #eef1f5; --card: #fff; --line: #dbe1ea; --text: #14202e;
  --muted: #526073; --link: #0b5cad; --ok: #046c4e; }
@media (prefers-color-scheme: dark) { :root { --page: #0e141c; --card: #18222f; --line: #2b394b;
  --text: #edf2f8; --muted: #9fb0c4; --link: #82bcff; --ok: #5fe0a8; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
header { background: #16283f; color: #fff; padding: 20px 0; }
header > *, main { max-width: 640px; margin: 0 auto; padding: 0 16px; }
header p { color: #b9c8dc; font-size: 14px; }
main { padding-bottom: 32px; }
h1 { font-size: 22px; }
h2 { margin: 22px 0 8px; color: var(--muted); font-size: 12px; letter-spacing: .08em;
  text-transform: uppercase; }
.card { overflow: hidden; margin: 0; background: var(--card); border: 1px solid var(--line);
  border-radius: 8px; }
.card > * { display: flex; align-items: center; gap: 10px; min-height: 46px; padding: 6px 14px;
  box-shadow: 0 1px var(--line); }
.columns { display: grid; grid-template-columns: 1fr 1fr; }
dd { margin-left: auto; font-weight: 600; overflow-wrap: anywhere; }
input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: #0b5cad; }
a { color: var(--link); font-weight: 600; text-decoration: none; }
button { width: 100%; min-height: 48px; margin-top: 16px; border: 0; border-radius: 8px;
  background: #0b5cad; color: #fff; font: inherit; font-weight: 600; }
[role=status] { margin: 16px 0 0; padding: 12px 14px; border: 1px solid; border-radius: 8px;
  color: var(--ok); font-weight: 600; }`;

function renderPage(device: SimulatedDevice, content: string): string {
  const title = DEVICE_LABELS[device.family];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>
<header><h1>${title}</h1><p>Serial ${escapeHtml(device.serial)}</p></header>
<main>${content}</main>
</body>
</html>`;
}

function renderValues(values: Record<string, string>): string {
  const rows = Object.entries(values).map(
    ([label, value]) => `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl class="card">${rows.join('')}</dl>`;
}

function renderSettingsForm({ audioOutput, enabledReminders, family }: SimulatedDevice): string {
  const renderInput = (attributes: string, label: string, isChecked: boolean) =>
    `<label><input ${attributes}${isChecked ? ' checked' : ''}>${label}</label>`;
  const isAnnunciator = family === 'radar400';
  const reminders = (isAnnunciator ? ANNUNCIATOR_REMINDERS : ANNOUNCER_REMINDERS).map(name =>
    renderInput(
      `type="checkbox" name="reminder" value="${name}"`,
      name,
      enabledReminders.includes(name),
    ),
  );
  const outputs = Object.entries(AUDIO_OUTPUTS).map(([value, label]) =>
    renderInput(`type="radio" name="audioOutput" value="${value}"`, label, audioOutput === value),
  );
  return `<form method="post" action="${PAGE_PATHS.status}">
<h2>Reminders</h2><div class="card${isAnnunciator ? '' : ' columns'}">${reminders.join('')}</div>
<h2>Audio output</h2><div class="card columns">${outputs.join('')}</div>
<button>Save settings</button>
</form>`;
}

export function renderStatusPage(device: SimulatedDevice, manualUrl: string, notice = ''): string {
  const sensorName = device.family === 'radar400' ? 'Radar' : 'LiDAR';
  return renderPage(
    device,
    `${notice && `<p role="status">${escapeHtml(notice)}</p>`}
<h2>Status</h2>
${renderValues({ [sensorName]: 'Ready', Height: '0 ft', 'Landing gear': 'Down and locked' })}
${renderSettingsForm(device)}
<h2>More</h2>
<nav class="card">
<a href="${PAGE_PATHS.about}">Device information</a>
<a href="${escapeHtml(manualUrl)}">Online manual</a>
</nav>`,
  );
}

export function renderAboutPage(device: SimulatedDevice): string {
  const { firmwareVersion, serial, wifiName } = device.getState();
  return renderPage(
    device,
    `<h2>Device information</h2>
${renderValues({
  Serial: serial,
  Firmware: firmwareVersion,
  'Wi-Fi network': wifiName,
  'Stored logs': String(device.logs.length),
})}
<h2>More</h2>
<nav class="card"><a href="${PAGE_PATHS.status}">Status and settings</a></nav>`,
  );
}
