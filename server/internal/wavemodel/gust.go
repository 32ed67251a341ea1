package wavemodel

import "bytes"

func (w *Writer) openWaveFile(step StepID) (*layerFile, error) {
	return openLayerFile(w.directory.getLayerPath(step, WaveLayer), step, WaveLayer)
}

func (w *Writer) hasGust(step StepID) bool {
	file, err := w.openWaveFile(step)
	if err != nil {
		return false
	}
	defer file.close()
	return file.hasGust
}

// addGust rewrites the step's wave file with the gust at each cell's centre as a further field.
func (w *Writer) addGust(gust LayerData) error {
	file, err := w.openWaveFile(gust.Step)
	if err != nil {
		return err
	}
	defer file.close()
	records := bytes.NewBuffer(make([]byte, 0, file.info.Size()))
	if err := file.copyRecords(records); err != nil {
		return err
	}

	planes := make([]Plane, WindGust+1)
	for field := range planes {
		planes[field] = make(Plane, file.geometry.CellCount())
	}
	for cellIndex := range file.geometry.CellCount() {
		if !file.mask.has(cellIndex) {
			continue
		}
		waves := file.getRecord(records.Bytes(), file.mask.getRecordIndex(cellIndex))
		for field := range WindGust {
			planes[field][cellIndex] = waves.getCode(field)
		}
		gustCellIndex := gust.Geometry.getCellIndex(gust.Geometry.locate(file.geometry.GetPosition(cellIndex)))
		planes[WindGust][cellIndex] = gust.Planes[0][gustCellIndex]
	}

	content, err := encodeLayer(LayerData{Step: gust.Step, Layer: WaveLayer, Geometry: file.geometry, Planes: planes}, file.mask)
	if err != nil {
		return err
	}
	return w.commitFiles([]pendingFile{{file.file.Name(), content}})
}
