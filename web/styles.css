@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: Canvas;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #87878780 transparent;
}

/* A text field draws the ring on its pill. */
:focus-visible:not(input, textarea) {
  outline: 2px solid #1f7cf0;
}

/*
 * The navigator removes a covered screen from the layout. Its lists would then
 * measure every row as 0 high, render all of them and lose the scroll position.
 */
@media screen {
  div[aria-hidden='true']:has(main) {
    display: flex !important;
    visibility: hidden;
    content-visibility: hidden;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition-duration: 0s !important;
  }
}

@media print {
  /* The screen scrolls inside fixed frames. On paper it flows over pages. */
  html,
  body,
  #root,
  #root div:has(main),
  main,
  main > div,
  main > div > [tabindex='0'] {
    position: static !important;
    display: block !important;
    height: auto !important;
    overflow: visible !important;
    transform: none !important;
  }

  #root * {
    color: #000 !important;
    background-color: transparent !important;
    border-color: #ccc !important;
  }

  [role='group'] {
    break-inside: avoid;
  }

  #root header,
  #root nav,
  #root button:not(:has(img)),
  #root [role='status'],
  #root div[aria-hidden='true']:has(main) {
    display: none !important;
  }

  /* Images are drawn as backgrounds, which browsers omit by default. */
  button:has(img) {
    break-inside: avoid;
    print-color-adjust: exact;
  }
}
