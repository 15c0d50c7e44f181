.panel-page {
  display: flex;
  height: 100%;
  background: var(--background);
  color: var(--text);
  color-scheme: light dark;
  font: 14px/20px 'Figtree-Medium';
}

.panel-page :is(h1, h2, p) {
  margin: 0;
}

.panel-page :is(h1, h2, strong, th) {
  font-family: 'Figtree-Bold';
  font-weight: normal;
}

.panel-page :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.panel {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 960px);
  place-content: start center;
  gap: 12px;
  padding: 24px clamp(16px, 2.5vw, 32px);
  overflow-y: auto;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
}

.panel-header img {
  border-radius: 12px;
}

.panel-header h1 {
  font: 22px/26px 'Figtree-ExtraBold';
}

.panel-header > :nth-child(2) {
  flex: 1 1 220px;
}

.panel-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel-error {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--dangerTint);
  color: var(--danger);
  overflow-wrap: anywhere;
}

.caption {
  display: block;
  color: var(--textMuted);
  font-size: 13px;
  line-height: 18px;
}

.card-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 12px;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(176px, 1fr));
  gap: 12px;
}

.field-actions {
  margin-top: 12px;
}

.field-pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.field-pairs > :last-child:nth-child(odd) {
  grid-column: span 2;
}

.table-scroller {
  max-height: 320px;
  overflow: auto;
}

.table-scroller table {
  width: 100%;
  border-collapse: collapse;
  font-size: 13px;
}

.table-scroller th {
  color: var(--textMuted);
  font-size: 12px;
  text-align: left;
}

.table-scroller td {
  max-width: 240px;
  padding: 8px 16px 8px 0;
  border-top: 1px solid var(--border);
  vertical-align: top;
  overflow-wrap: break-word;
}
