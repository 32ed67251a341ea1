package grib

import (
	"fmt"
	"math"
	"time"
)

const (
	regularGridTemplate  = 0  // Grid definition template 3.0.
	instantaneousProduct = 0  // Product definition template 4.0.
	hourTimeUnit         = 1  // Code table 4.4.
	jpeg2000Packing      = 40 // Data representation template 5.40.
)

// Parameter identifies a quantity by GRIB2 code tables 0.0, 4.1 and 4.2.
type Parameter struct {
	Discipline, Category, Number int
}

// Grid is a regular latitude-longitude grid, scanned west to east and then north to south.
type Grid struct {
	ColumnCount, RowCount         int
	FirstLatitude, FirstLongitude float64
	LastLatitude, LastLongitude   float64
}

// Header describes a message.
type Header struct {
	Parameter Parameter
	// IsInstantaneous is false for an average or accumulation, whose other fields are left zero.
	IsInstantaneous bool
	// LevelType follows code table 4.5.
	LevelType, Level int
	ReferenceTime    time.Time
	ForecastHour     int
	Grid             Grid
}

// ReadHeader reads the message's metadata without decoding its values.
func (m Message) ReadHeader() (Header, error) {
	h, err := openHandle(m)
	if err != nil {
		return Header{}, err
	}
	defer h.close()

	header := Header{
		Parameter:       Parameter{h.getInt("discipline"), h.getInt("parameterCategory"), h.getInt("parameterNumber")},
		IsInstantaneous: h.getInt("productDefinitionTemplateNumber") == instantaneousProduct,
	}
	if !header.IsInstantaneous {
		return header, h.err
	}
	for key, expected := range map[string]int{
		"gridDefinitionTemplateNumber": regularGridTemplate, "scanningMode": 0, "indicatorOfUnitOfTimeRange": hourTimeUnit,
	} {
		if actual := h.getInt(key); actual != expected && h.err == nil {
			return Header{}, fmt.Errorf("GRIB2 key %s is %d, expected %d", key, actual, expected)
		}
	}
	header.LevelType, header.Level = h.getInt("typeOfFirstFixedSurface"), h.getInt("level")
	header.ReferenceTime = time.Date(
		h.getInt("year"), time.Month(h.getInt("month")), h.getInt("day"), h.getInt("hour"), h.getInt("minute"), 0, 0, time.UTC)
	header.ForecastHour = h.getInt("forecastTime")
	header.Grid = Grid{
		ColumnCount: h.getInt("Ni"), RowCount: h.getInt("Nj"),
		FirstLatitude:  h.getFloat("latitudeOfFirstGridPointInDegrees"),
		FirstLongitude: h.getFloat("longitudeOfFirstGridPointInDegrees"),
		LastLatitude:   h.getFloat("latitudeOfLastGridPointInDegrees"),
		LastLongitude:  h.getFloat("longitudeOfLastGridPointInDegrees"),
	}
	return header, h.err
}

// DecodeValues fills values, which must have one element per grid point, with NaN for a missing point.
func (m Message) DecodeValues(values []float64) error {
	h, err := openHandle(m)
	if err != nil {
		return err
	}
	defer h.close()

	// ecCodes allocates by these counts, so they are checked before it decodes.
	pointCount, codedCount := h.getInt("numberOfDataPoints"), h.getInt("numberOfValues")
	if h.err == nil && (pointCount != len(values) || codedCount > pointCount) {
		return fmt.Errorf("GRIB2 message has %d points and %d values, expected %d points", pointCount, codedCount, len(values))
	}
	if h.getInt("dataRepresentationTemplateNumber") == jpeg2000Packing {
		codeStream := m[h.getInt("offsetSection7")+sectionHeaderSize : len(m)-len(endMarker)]
		if err := checkCodeStream(codeStream, codedCount); err != nil {
			return err
		}
	}
	hasBitmap, missingValue := h.getInt("bitmapPresent") != 0, h.getFloat("missingValue")
	decodedCount := h.getFloats("values", values)
	if h.err != nil {
		return h.err
	}

	// Complex packing marks missing points without a bitmap, so they are found by value.
	presentCount := 0
	for index, value := range values {
		if value == missingValue {
			values[index] = math.NaN()
		} else {
			presentCount++
		}
	}
	// A damaged bitmap would shift every later value to another position.
	if decodedCount != pointCount || (hasBitmap && presentCount != codedCount) {
		return fmt.Errorf("GRIB2 message declares %d values at %d points but decodes to %d at %d",
			codedCount, pointCount, presentCount, decodedCount)
	}
	return nil
}
