.tone-accent {
  --tone: var(--accent-rgb);
}

.tone-credit {
  --tone: var(--credit-rgb);
  --tone-fill: var(--credit-fill);
}

.tone-success {
  --tone: var(--success-rgb);
}

.tone-danger {
  --tone: var(--danger-rgb);
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentcolor;
}

form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 6px;
}

.field label,
.field-hint,
.field-error {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 12px 15px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  /* iOS zooms the page when a focused field's text is below 16 px. */
  font-size: 1rem;
  text-overflow: ellipsis;
  scroll-margin: 96px;
}

.field input:focus {
  border-color: var(--accent-text);
  outline: 3px solid rgb(var(--accent-rgb) / 22%);
  outline-offset: 0;
}

.field input[aria-invalid='true'] {
  border-color: rgb(var(--danger-rgb));
  outline-color: rgb(var(--danger-rgb) / 22%);
}

.field input[autocomplete='one-time-code'] {
  min-height: 64px;
  font-size: 1.625rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.25em;
  text-align: center;
}

.field-error {
  display: flex;
  gap: 6px;
  color: rgb(var(--danger-rgb));
}

.field-error .icon {
  margin-top: 0.1em;
  font-size: 1rem;
}

.field-link {
  justify-self: end;
  margin: -16px 0 -12px;
  padding: 12px 0;
  font-size: 0.875rem;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--accent);
  color: #fff;
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

form .button {
  margin-top: 8px;
}

.button:active {
  opacity: 0.85;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: transform 120ms;
  }

  .button:active {
    transform: scale(0.98);
  }
}

.button-danger {
  background: var(--destructive);
}

.alternative {
  margin-top: -8px;
  color: var(--text-secondary);
  text-align: center;
}

.alternative a,
.alternative button {
  display: inline-block;
  min-width: 44px;
  padding: 12px 2px;
  border: 0;
  background: none;
  color: var(--accent-text);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.alternative button:active {
  opacity: 0.6;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid rgb(var(--tone) / 30%);
  border-radius: 14px;
  background: var(--tone-fill, rgb(var(--tone) / 12%));
  font-size: 0.875rem;
  font-weight: 600;
}

.banner .icon {
  color: rgb(var(--tone));
  font-size: 1.25rem;
}

.facts {
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  list-style: none;
}

.facts + .facts {
  margin-top: -8px;
}

.facts li {
  display: flex;
  gap: 12px;
  padding: 14px 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.facts li + li {
  border-top: 1px solid var(--border);
}

.facts strong {
  display: block;
  font-size: 0.9375rem;
}

.facts .icon {
  color: rgb(var(--tone));
  font-size: 1.375rem;
}
