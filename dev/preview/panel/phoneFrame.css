.phone-stage {
  position: relative;
  flex: 0 0 clamp(460px, 38%, 720px);
  overflow: clip;
  background: light-dark(#dce3ef, #232f47);
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  padding: 10px;
  border-radius: 54px;
  background: #0a0d14;
  box-shadow:
    0 0 0 2px #414b5e,
    0 24px 60px rgb(15 23 42 / 30%);
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: 44px;
  background: var(--background);
}

.phone-camera,
.phone-home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.phone-camera {
  top: 20px;
  width: 108px;
  height: 30px;
  background: #000;
}

.phone-home-indicator {
  bottom: 18px;
  width: 134px;
  height: 5px;
  background: #fff;
  mix-blend-mode: difference;
}
