.network-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(200px, 30%), 1fr));
  gap: 8px;
}

.network-option {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.network-option:hover {
  background: var(--background);
}

.network-option:has(:checked) {
  border-color: var(--accent);
  background: var(--accentTint);
  box-shadow: inset 0 0 0 1px var(--accent);
}

.network-option input {
  position: absolute;
  inset: 0;
  z-index: 1;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: var(--neutralTint);
  color: var(--textMuted);
}

:checked + .icon-tile {
  background: var(--primary);
  color: #fff;
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
  font-family: 'Figtree-SemiBold';
  cursor: pointer;
}

.switch input {
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px no-repeat #8391a7;
  appearance: none;
  cursor: inherit;
}

.switch input:checked {
  background-color: var(--primary);
  background-position: right;
}
