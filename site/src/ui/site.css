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
    top: 16px;
  }
}
