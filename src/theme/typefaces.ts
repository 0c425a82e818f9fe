/** Each weight is a family of its own, so that Android never fakes a bold. Classes: `font-strong`. */
export const TYPEFACES = {
  regular: 'Onest_400Regular',
  firm: 'Onest_500Medium',
  strong: 'Onest_600SemiBold',
  heavy: 'Onest_700Bold',
} as const;
