import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';

// The first family after Apple's in the system font stack of react-native-web.
// A Mac therefore shows the iPhone's own font, and other systems show Inter.
const SYSTEM_FONT_FAMILY = 'Segoe UI';

const interFontsByWeight = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
  800: Inter_800ExtraBold,
};

export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(interFontsByWeight).map(
    ([weight, font]) =>
      new FontFace(SYSTEM_FONT_FAMILY, `url("${Asset.fromModule(font).uri}")`, {
        weight,
      }),
  );
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all([
    ...fontFaces.map(fontFace => fontFace.load()),
    loadAsync({ MaterialDesignIcons: iconFont }),
  ]);
}
