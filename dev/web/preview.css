@font-face {
  font-family: 'Fredoka-SemiBold';
  src: url('../../node_modules/@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito-SemiBold';
  src: url('../../node_modules/@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('../../node_modules/@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../../node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: black;
}

#root {
  display: flex;
}

/* A phone draws no focus ring or scroll bar, and selects no text on a long press. */
* {
  scrollbar-width: none;
  user-select: none;
}

input,
textarea {
  outline: none;
  user-select: text;
}

/* The element from which safe-area-context reads env(safe-area-inset-*) gets a phone's insets. */
[style*='safe-area-inset'] {
  padding: 20px 0 0 !important;

  @media (width < 500px) and (height > 700px) {
    padding: 47px 0 34px !important;
  }

  @media (width > 700px) and (height < 500px) {
    padding: 0 47px 21px !important;
  }
}
