body {
  overflow-wrap: anywhere;
}

[tabindex='-1']:focus {
  outline: none;
}

.mantine-active:active {
  transform: scale(0.96);
}

.mantine-Input-input {
  min-height: 44px;
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--mantine-color-dimmed);
}

.mantine-Input-input[type='time'] {
  padding-inline: 10px 6px;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
}

.mantine-Modal-content,
.mantine-Modal-header {
  background: var(--card);
}

.mantine-Modal-title {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.3;
}

.mantine-Menu-item {
  min-height: 44px;
  font-size: 1rem;
}

.mantine-NavLink-root {
  min-height: 44px;
  padding-inline: 16px;
  border-radius: var(--mantine-radius-xl);
}

.card {
  background: var(--card);
  border: 1px solid var(--hairline);
  border-radius: var(--mantine-radius-lg);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
  min-height: 64px;
  padding: 10px 12px 10px 16px;
}

.row + .row {
  border-top: 1px solid var(--hairline);
}

.field-marker {
  position: absolute;
  min-width: 16px;
  padding-inline: 3px;
  border-radius: 8px;
  background: var(--mantine-primary-color-filled);
  color: var(--mantine-color-black);
  font-size: 10px;
  font-weight: 700;
  line-height: 13px;
  text-align: center;
  white-space: nowrap;
  transform: translateY(-50%);
}

.skip-link {
  position: fixed;
  z-index: 500;
  top: 8px;
  left: 8px;
}

.skip-link:not(:focus) {
  transform: translateY(-200%);
}

@media (width >= 75em) {
  .beside {
    position: sticky;
    top: 112px;
  }

  .pinned {
    position: sticky;
    z-index: 10;
    top: 0;
    margin-block: -16px;
    padding-block: 16px;
    background: var(--mantine-color-body);
  }

  html:has(.pinned) {
    scroll-padding-block: 120px 96px;
  }
}

.next-step {
  position: sticky;
  z-index: 10;
  bottom: 0;
  margin-top: -48px;
  padding: 12px;
  background: var(--mantine-color-body);
}

html:has(.next-step) {
  scroll-padding-bottom: 96px;
}
