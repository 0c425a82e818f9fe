@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone breaks a word that is too long for its room. A browser would push the text's neighbours off the screen. */
@layer base {
  :where([dir='auto']) {
    max-width: 100%;
  }

  :where([dir='auto'].flex-1, [dir='auto'].shrink) {
    min-width: 0;
  }
}
