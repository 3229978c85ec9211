@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Inter takes the first name of react-native-web's system font stack. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring and no scroll bar track. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.desk {
  background: #dde3e4;
  display: grid;
  flex: 1;
  place-items: center;
}

.phone {
  border: 10px solid #14201f;
  border-radius: 54px;
  box-shadow: 0 24px 60px #14201f40;
  height: min(844px, 100vh - 52px);
  width: 390px;
}

.simulator {
  background: #ffffff;
  border-radius: 16px;
  color: #14201f;
  display: grid;
  font:
    14px/1.4 '-apple-system',
    sans-serif;
  gap: 10px;
  left: calc(50% + 230px);
  padding: 16px;
  position: absolute;
  width: 190px;
}

.simulator h2,
.simulator p {
  margin: 0;
}

.simulator h2 {
  font: 17px Comfortaa-Bold;
}

.simulator button {
  background: #ddf6f3;
  border: 0;
  border-radius: 18px;
  color: #00707a;
  cursor: pointer;
  font: inherit;
  height: 36px;
}

.simulator button[aria-pressed='true'] {
  background: #00707a;
  color: #ffffff;
}

.simulator input {
  accent-color: #00707a;
}

.simulator input[type='range'] {
  width: 100%;
}

.social-login {
  align-items: center;
  background: #ffffff;
  border: 1px solid #747775;
  border-radius: 6px;
  color: #1f1f1f;
  display: flex;
  font:
    500 16px '-apple-system',
    sans-serif;
  gap: 10px;
  height: 48px;
  justify-content: center;
}

.social-login.apple.light,
.social-login.google.dark {
  background: #131314;
  color: #ffffff;
}

.social-login .logo {
  display: flex;
}

.social-login.google .logo {
  background: conic-gradient(#ea4335 17%, #4285f4 0 38%, #34a853 0 67%, #fbbc05 0 83%, #ea4335 0)
    text;
  color: transparent;
}

/* Without a GPU, Chromium clips the wrong edge of a WebGL canvas that an opaque bar overlaps.
   A filter gives the canvas its own render surface, which is clipped correctly. */
.maplibregl-canvas {
  filter: brightness(1);
}
