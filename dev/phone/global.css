@tailwind base;
@tailwind components;
@tailwind utilities;

/* On a phone, text can shrink below the width of its longest word. */
[dir='auto'] {
  min-width: 0;
}
