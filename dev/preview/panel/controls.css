.card {
  padding: 12px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.card > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  min-height: 36px;
  margin-bottom: 6px;
}

.card h2 {
  font-size: 16px;
}

.card > header > :is(.button, .switch) {
  margin-left: auto;
}

.button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--accent);
  font: 13px 'Figtree-Bold';
  cursor: pointer;
}

.button:hover {
  background: var(--accentTint);
}

.button:active {
  opacity: 0.7;
}

.badge {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--accentTint);
  color: var(--accent);
  font: 12px/16px 'Figtree-Bold';
}

.badge[data-tone='success'] {
  background: var(--successTint);
  color: var(--success);
}

.badge[data-tone='warning'] {
  background: var(--warningTint);
  color: var(--warning);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  color: var(--textMuted);
  font: 12px/16px 'Figtree-SemiBold';
}

.field :is(input, select) {
  box-sizing: border-box;
  height: 38px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background-color: var(--background);
  color: var(--text);
  font: 14px 'Figtree-Medium';
  text-overflow: ellipsis;
}

.field input::placeholder {
  color: var(--textMuted);
}

.field select {
  padding-right: 28px;
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='12' height='8'%3E%3Cpath d='m2 2 4 4 4-4' fill='none' stroke='%237c8aa0' stroke-width='1.8' stroke-linecap='round'/%3E%3C/svg%3E");
  background-position: right 10px center;
  background-repeat: no-repeat;
  appearance: none;
  cursor: pointer;
}

.field[data-highlighted='true'] select {
  border-color: var(--warning);
  background-color: var(--warningTint);
  color: var(--warning);
}
