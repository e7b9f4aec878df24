.leaflet-container [data-town]::before {
  content: attr(data-town);
  display: block;
  font-size: 11px;
  line-height: 16px;
  text-align: center;
}

.leaflet-container .leaflet-popup-content {
  margin: 6px 12px;
  font-weight: bold;
}
