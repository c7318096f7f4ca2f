.paper-preview {
  max-width: 48em;
}

.paper-preview h3 {
  margin: 0 0 8px;
  padding: 0;
}

.paper-preview article {
  margin-bottom: 16px;
  padding: 8px 16px;
  border: 1px solid var(--hairline-color);
  border-radius: 4px;
}

.paper-preview blockquote {
  margin: 8px 0;
  color: var(--body-fg);
  font-size: inherit;
  line-height: 1.8;
}

.paper-preview ol {
  margin: 4px 0;
  padding-left: 24px;
}

.paper-preview mark {
  background: var(--message-success-bg);
  color: inherit;
  font-weight: 600;
}
