import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

/** Keyed by the family names that global.css uses. */
export const FONT_ASSETS = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold };

export const BOLD_FONT_FAMILY: keyof typeof FONT_ASSETS = 'Figtree_700Bold';
