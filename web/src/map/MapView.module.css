.root {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.map {
  width: 100%;
  height: 100%;
}

.attribution {
  position: absolute;
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
  margin: 4px 12px;
  padding: 1px 6px;
  border-radius: 8px;
  font:
    10px/14px system-ui,
    sans-serif;
}

.attribution a {
  color: inherit;
  text-decoration: none;
}
