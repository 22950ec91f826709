@font-face {
  font-family: Literata-Regular;
  src: url('../assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: Literata-SemiBold;
  src: url('../assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: Literata-Bold;
  src: url('../assets/fonts/Literata-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.camera-video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.date-time-picker {
  align-self: center;
  margin: 16px 0;
  padding: 14px 20px;
  border: 2px solid;
  border-radius: 14px;
  background: none;
  font:
    24px Literata-SemiBold,
    serif;
}

#splash {
  position: fixed;
  inset: 0;
  color-scheme: light dark;
  background: light-dark(#f7faf8, #0b1220) url('../assets/icon.svg') center /
    96px no-repeat;
}
