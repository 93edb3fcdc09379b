@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  font:
    14px Roboto,
    sans-serif;
  color: #0e172b;
  background: #dde2ec;
}
#app {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: hidden;
  background: #fff;
}
#panel {
  max-height: 60dvh;
  overflow-y: auto;
}
#panel summary {
  padding: 4px 12px;
  font-weight: 600;
  cursor: pointer;
}
#panel section {
  display: grid;
  gap: 6px;
  padding: 8px 12px;
}
#panel h2 {
  margin: 0;
  font-size: 12px;
  text-transform: uppercase;
  color: #4a5262;
}
#panel button {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 8px 10px;
  font: inherit;
  text-align: left;
  background: #fff;
  border: 1px solid #c4d4ff;
  border-radius: 4px;
  cursor: pointer;
}
#panel small {
  color: #4a5262;
  white-space: pre-wrap;
}

@media (min-width: 900px) {
  body:has(#panel details) {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 32px;
  }
  body:has(#panel details) #panel {
    width: 320px;
    max-height: 96dvh;
  }
  body:has(#panel details) #app {
    flex: none;
    width: 390px;
    height: min(844px, 96dvh);
    border-radius: 16px;
    box-shadow: 0 8px 32px #0e172b33;
  }
}
