.heading {
  margin-bottom: 2mm;
  break-after: avoid;
}

/* 30 mm suit a top tube, and six strips fit across the sheet. */
.strip {
  display: inline-block;
  width: 30mm;
  margin: 0 1mm 2mm 0;
  padding: 1mm 1.5mm;
  border: 1px dashed var(--color-control-outline);
  vertical-align: top;
  break-inside: avoid;
}

.number {
  color: var(--color-text-secondary);
  font-size: 9px;
  text-align: center;
}

.row {
  display: flex;
  align-items: center;
  gap: 1.5mm;
  height: 10.4mm;
}

.end {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border: 2px solid;
  border-radius: 50%;
}

.distances {
  display: grid;
  font-size: 13px;
  line-height: 1.2;
  white-space: nowrap;
}

.distances small {
  color: var(--color-text-secondary);
  font-size: 10px;
}
