@font-face {
  font-family: "Inter-Regular";
  src: url("/fonts/Inter-Regular.ttf");
}

@font-face {
  font-family: "Inter-SemiBold";
  src: url("/fonts/Inter-SemiBold.ttf");
}

@font-face {
  font-family: "MaterialDesignIcons";
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

body {
  margin: 0;
  user-select: none;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

/* The app draws a text field's focus itself. */
input {
  outline: none;
}

/* A sheet extends below the window, and a browser would scroll to it on focus. */
[data-testid="sheet-panel"] {
  overflow: clip;
}

.inactive {
  margin: 40dvh 24px 0;
  font-family: "Inter-Regular";
  text-align: center;
}
