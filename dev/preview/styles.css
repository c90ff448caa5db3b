/*
 * The web navigators hide a covered screen with `display: none`, which resets its
 * lists' scroll offsets. A phone keeps the layout of a covered screen.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
