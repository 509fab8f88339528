.watch {
  --watch-fill: #242426;

  display: flex;
  flex-direction: column;
  width: 240px;
  height: 294px;
  overflow: hidden;
  border: 10px solid var(--muted);
  border-radius: 62px;
  background: black;
  color: white;
  line-height: 1.25;

  time {
    padding: 14px 28px 2px;
    font-weight: 600;
    text-align: right;
  }
}

.watch-screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  padding: 0 14px 20px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  scrollbar-width: none;

  > * {
    flex: none;
  }
  h3 {
    margin: 0;
    color: var(--accent);
    font-size: 18px;
  }
  strong {
    font-size: 18px;
  }
  small {
    color: #b4c6c8;
    font-size: 14px;
  }
  mark {
    padding: 1px 9px;
    border-radius: 99px;
    background: #b81f24;
    color: white;
    font-size: 14px;
    font-weight: 600;
  }
  button,
  a {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 48px;
    padding: 0 14px;
    border: 0;
    border-radius: 24px;
    background: var(--watch-fill);
    color: white;
    font: inherit;
    font-size: 17px;
    text-decoration: none;
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }
  }
  svg {
    flex: none;
  }
  header {
    display: flex;
    align-items: center;
    gap: 10px;

    button {
      min-height: 34px;
      padding: 0 7px;
    }
  }
  ul {
    display: grid;
    gap: 5px;
    margin: 0;
    padding: 0;
  }
  li {
    padding: 9px 12px;
    border-radius: 14px;
    background: var(--watch-fill);
  }
  .primary {
    background: var(--accent);
    color: var(--chrome);
    font-weight: 600;
  }
  .accent {
    color: var(--accent);
  }
  .amber {
    color: #ffc861;
  }
  .centered {
    text-align: center;
  }
}

.watch-job {
  display: grid;
  justify-items: start;
  gap: 2px;
}

.watch-notice {
  display: grid;
  justify-items: center;
  gap: 4px;
  margin: auto 0;
  padding-bottom: 6px;
  text-align: center;

  svg {
    width: 32px;
    height: 32px;
  }
}

.watch-warning {
  display: flex;
  gap: 6px;
}

.watch-progress {
  margin: auto;
}
