package wavemodel

// Layer is a group of fields that are downloaded and published together.
type Layer struct {
	Name       string
	firstField Field
	fieldCount int
	// requiredFieldCount is the number of leading fields that a cell needs to count as having data.
	requiredFieldCount int
}

// A step is published once it has its WaveLayer. The other two come from the atmosphere model, have grids
// of their own, and may be added later or never. GustLayer has no file: it becomes the last field of the step's
// wave file, so that a forecast takes one read per step.
var (
	WaveLayer    = Layer{Name: "waves", firstField: WindSpeed, fieldCount: 17, requiredFieldCount: 3}
	GustLayer    = Layer{Name: "gust", firstField: WindGust, fieldCount: 1, requiredFieldCount: 1}
	WeatherLayer = Layer{Name: "weather", firstField: AirTemperature, fieldCount: 4, requiredFieldCount: 4}

	storedLayers = []Layer{WaveLayer, WeatherLayer}
)

// ListFields returns the layer's fields in the order of LayerData.Planes.
func (l Layer) ListFields() []Field {
	fields := make([]Field, l.fieldCount)
	for index := range fields {
		fields[index] = l.firstField + Field(index)
	}
	return fields
}

// LayerData is a layer of one step, ready to publish.
type LayerData struct {
	Step     StepID
	Layer    Layer
	Geometry Geometry
	Planes   []Plane
}
