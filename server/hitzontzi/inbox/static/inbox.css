:root {
  color-scheme: light dark;
  --background: light-dark(#eeeff1, #0b0c0e);
  --surface: light-dark(#ffffff, #1a1c20);
  --border: light-dark(#dfe1e5, #30333a);
  --text: light-dark(#16181b, #e8eaed);
  --text-muted: light-dark(#5c626b, #a0a6af);
  --primary: light-dark(#087443, #5fd69b);
  --on-primary: light-dark(#ffffff, #04210f);
  --primary-container: light-dark(#ddf3e6, #14382a);
  --warning: light-dark(#7a4b00, #ffd58a);
  --warning-container: light-dark(#fff2d6, #3a2a08);
  --error: light-dark(#b3261e, #ff8a80);
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  max-width: 50rem;
  margin-inline: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 8px;
}

h1 {
  font-size: 1.5rem;
}

h2 {
  font-size: 1.125rem;
}

label {
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 48px;
  margin-top: 4px;
  padding-inline: 12px;
  border: 1px solid var(--text-muted);
  border-radius: 8px;
  background: none;
  font: inherit;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 8px;
  background: var(--surface);
}

.button,
.segments a {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 16px;
  border: 0;
  border-radius: 8px;
  background: none;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    box-shadow: inset 0 0 0 1px currentColor;
  }

  &:active {
    opacity: 0.7;
  }
}

.button {
  color: var(--primary);
}

.badge {
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--border);
  font-size: 0.8125rem;
  font-weight: 600;
}

.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.tonal,
.badge.live,
.badge.idea,
.segments [aria-current='true'] {
  background: var(--primary-container);
  color: var(--primary);
}

.badge.bug {
  background: var(--warning-container);
  color: var(--warning);
}

.muted,
dt {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.error {
  color: var(--error);
}

.dialog {
  width: min(100%, 24rem);
  margin: 12vh auto 0;
  padding: 24px;
}

.page-header {
  margin-bottom: 16px;

  .badge {
    margin-right: auto;
  }
}

.filters {
  justify-content: space-between;
  margin-bottom: 8px;
}

.segments {
  display: flex;
  padding: 4px;
  border-radius: 8px;
  background: var(--surface);

  a {
    flex: auto;
    color: inherit;
  }

  .count {
    font-weight: 400;
  }
}

.suggestion .body {
  overflow: hidden;
  white-space: pre-wrap;
}

.screenshot {
  justify-self: start;

  img {
    display: block;
    max-width: 100%;
    height: 12rem;
    border: 1px solid var(--border);
    border-radius: 8px;
    object-fit: contain;
  }
}

.device-info {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--background);
  font-size: 0.875rem;
}

.empty {
  gap: 4px;
  padding-block: 64px;
  text-align: center;
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;

  span {
    grid-column: 2;
  }
}

@media (width < 40rem) {
  .account {
    display: none;
  }

  .segments {
    flex: 100%;

    a {
      padding-inline: 8px;
    }
  }
}
