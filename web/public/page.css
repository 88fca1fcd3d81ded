@font-face {
  font-family: Newsreader-Regular;
  font-display: swap;
  src: url(/fonts/Newsreader-Regular.ttf);
}

@font-face {
  font-family: Newsreader-Medium;
  font-display: swap;
  src: url(/fonts/Newsreader-Medium.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: 'Inter Variable', system-ui, sans-serif;
  /* The theme's background, shown until the bundle has loaded. */
  background: light-dark(#f8f6f1, #14181f);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid light-dark(#2e3f8f, #a9b8ff);
}

/* Fields draw their own focused state. */
input:focus,
textarea:focus {
  outline: none;
}

/* A covered stack screen keeps its size: under `display: none`, FlashList
   measures every row as 0 high and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#root[inert] {
  opacity: 0.4;
}
