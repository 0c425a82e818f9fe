import { Text, type TextProps } from '../../components/Text';

/** Sized to the stage, which it fills already, so the device's text size does not enlarge it again. */
export function StageText({ size, className = '', style, ...props }: TextProps & { readonly size: number }) {
  return (
    <Text
      variant="title"
      allowFontScaling={false}
      className={`max-w-full ${className}`}
      style={[
        {
          fontSize: size,
          lineHeight: Math.round(size * 1.22),
          textAlign: 'center',
          fontVariant: ['proportional-nums'],
        },
        style,
      ]}
      {...props}
    />
  );
}
