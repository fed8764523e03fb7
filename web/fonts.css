/* The families carry the names that the phone's font files have. */
@font-face {
  font-family: Poppins-Regular;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Poppins-Regular;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-400-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Poppins-Medium;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-500-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Poppins-Medium;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-500-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Poppins-SemiBold;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Poppins-SemiBold;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-600-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}
