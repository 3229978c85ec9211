@page {
  margin: 12mm;
}

.page {
  flex: 1;
  background: var(--color-surface-strong);
}

.toolbar {
  display: flex;
  justify-content: space-between;
  max-width: calc(210mm + 2 * var(--space-lg));
  margin: auto;
  padding: var(--space-lg);
}

.preview {
  margin: 2px var(--space-lg) var(--space-xxl);
}

/* 186 mm fit between the margins of both A4 and Letter. */
.sheet {
  box-sizing: content-box;
  width: 186mm;
  min-height: 273mm;
  margin: auto;
  padding: 12mm;
  background: var(--color-background);
  box-shadow: var(--shadow-raised);
  color: var(--color-text);
  print-color-adjust: exact;
}

.header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-lg);
}

.header h1 {
  min-width: 0;
  font-size: var(--font-size-title);
}

.header span {
  flex: none;
  color: var(--color-accent);
  font: 700 var(--font-size-body) var(--font-display);
}

/* Its height leaves room on an A4 page for a closure warning and a full strip. */
.map {
  position: relative;
  height: 94mm;
  margin: 3mm 0;
  overflow: hidden;
  border-radius: var(--radius-sm);
}

.figures {
  display: grid;
  grid-template-columns: 80mm 1fr;
  align-items: center;
  gap: 6mm;
  margin-bottom: 3mm;
}

.closures > * {
  margin-bottom: 2mm;
  line-height: 1.2;
  break-inside: avoid;
}

@media screen {
  .sheet {
    zoom: var(--preview-scale);
  }
}

@media print {
  .page {
    background: none;
  }

  .toolbar {
    display: none;
  }

  .preview {
    margin: 0;
  }

  .sheet {
    min-height: 0;
    padding: 0;
    box-shadow: none;
  }
}
