.system-notice,
.share-sheet {
  box-sizing: border-box;
  padding: 14px 18px;
  border: 0;
  border-radius: 20px;
  background: #2c2c2e;
  box-shadow: 0 8px 32px rgb(0 0 0 / 35%);
  color: #fff;
  font:
    14px/20px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-notice {
  position: fixed;
  inset: 52px 12px auto;
  z-index: 10000;
  display: grid;
  max-width: 420px;
  max-height: 140px;
  margin: auto;
  overflow: hidden;
  pointer-events: none;
}

.share-sheet {
  width: 420px;
  max-width: calc(100% - 24px);
  margin-bottom: 34px;
}

.share-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

.share-sheet h2 {
  margin: 4px 0 8px;
  font-size: 17px;
}

.share-sheet ul {
  max-height: 40vh;
  margin: 0 0 8px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.share-sheet li {
  padding: 8px 0;
  border-top: 1px solid #48484a;
}

.share-sheet button {
  width: 100%;
  min-height: 48px;
  margin: 4px 0;
  border: 0;
  border-radius: 12px;
  background: #48484a;
  color: inherit;
  font: inherit;
  font-size: 16px;
  cursor: pointer;
}
