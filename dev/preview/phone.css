@font-face {
  font-family: Comfortaa-Bold;
  src: url('/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  margin: 0;
  min-width: 0;
  overflow: hidden;
}

/* A phone's multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone has overlay scroll indicators, no focus ring and no scroll anchoring. */
* {
  scrollbar-width: none;
  outline: none;
  overflow-anchor: none;
}
