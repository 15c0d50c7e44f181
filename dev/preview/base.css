@font-face {
  font-family: 'Figtree-Medium';
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: 'Figtree-Bold';
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: 'Figtree-ExtraBold';
  src: url('../../src/assets/fonts/Figtree-ExtraBold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  margin: 0;
  -webkit-font-smoothing: antialiased;
}

/* The body keeps a height of 0. A stack screen of the body's size would scroll the whole page. */
#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.startup-error {
  max-width: 480px;
  margin: auto;
  padding: 24px;
  font: 17px/24px 'Figtree-Medium';
  overflow-wrap: anywhere;
}
