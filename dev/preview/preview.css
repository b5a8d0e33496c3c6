@font-face {
  font-family: Manrope-Regular;
  src: url('../../mobile/assets/fonts/Manrope-Regular.ttf');
}

@font-face {
  font-family: Manrope-Medium;
  src: url('../../mobile/assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope-SemiBold;
  src: url('../../mobile/assets/fonts/Manrope-SemiBold.ttf');
}

@font-face {
  font-family: Manrope-Bold;
  src: url('../../mobile/assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../mobile/assets/fonts/Manrope-ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#d9dbe0, #26272b);
}

#phone {
  display: flex;
  max-width: 430px;
  height: 100dvh;
  margin: 0 auto;
  overflow: clip;
}

/* A phone has no scroll bar beside its content and no ring around a text field. */
#phone * {
  scrollbar-width: none;
}

#phone :is(input, textarea) {
  outline: none;
}

dialog {
  width: 260px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  font: 16px system-ui;
}

dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

dialog label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

dialog :is(input, button) {
  min-height: 44px;
  font: inherit;
}

/* react-native-web ignores a switch's thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
