@font-face {
  font-family: 'Outfit-Regular';
  src: url('../src/assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: 'Outfit-SemiBold';
  src: url('../src/assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: 'Outfit-Bold';
  src: url('../src/assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: 'Outfit-ExtraBold';
  src: url('../src/assets/fonts/Outfit-ExtraBold.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../src/assets/fonts/JetBrainsMono-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  color-scheme: dark;
}
/* Stands in for the native launch screen. */
html {
  background: #150730 url('../ios/Throwlight/Images.xcassets/LaunchLogo.imageset/LaunchLogo@3x.png')
    center / 168px no-repeat;
}
#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw no scrollbar gutter, text selection or focus ring on fields. */
* {
  scrollbar-width: none;
}
body {
  user-select: none;
}
input,
textarea {
  outline: none;
}

dialog {
  width: 75%;
  border: 0;
  border-radius: 16px;
  font-family: system-ui;
}
dialog pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: text;
}
