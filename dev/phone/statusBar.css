.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  height: 44px;
  pointer-events: none;
  /* Paints the masked shapes black over a light screen and white over a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is measured from it. */
body:has(.status-bar) > [style*='safe-area-inset'] {
  padding: 44px 0 20px !important;
}
