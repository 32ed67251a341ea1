package noaastub

import (
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"offing/server/dev/ocean"
)

// Each measured quantity has its own stream of noise.
const (
	heightBiasStream = iota
	heightStream
	periodStream
	waveDirectionStream
	windSpeedStream
	windDirectionStream
	gustStream
	temperatureStream
)

// getNoise returns a repeatable value in [-1, 1) for one quantity of one row.
func (s station) getNoise(stream int, rowTime time.Time) float64 {
	return ocean.Hash(50, s.index, stream, int(rowTime.Unix()))
}

// getHeightFactor returns the ratio of the measured to the model's height: the station's constant
// bias, a model error that changes over about a day, and the scatter of a 20-minute record.
func (s station) getHeightFactor(rowTime time.Time) float64 {
	const errorPeriodHours = 31
	bias := s.getNoise(heightBiasStream, time.Unix(0, 0))
	modelError := math.Sin(2*math.Pi*float64(rowTime.Unix())/(errorPeriodHours*3600) + float64(s.index))
	return 1.03 + 0.1*bias + 0.07*modelError + 0.05*s.getNoise(heightStream, rowTime)
}

// measureWeather returns the station's .txt row.
func (s station) measureWeather(truth stationSample, rowTime time.Time) cells {
	windSpeed := truth.sea.Wind.Length() * (1 + 0.1*s.getNoise(windSpeedStream, rowTime))
	windDirection := truth.sea.Wind.FromDirection() + 9*s.getNoise(windDirectionStream, rowTime)
	values := cells{
		"WDIR": formatBearing(10 * math.Round(windDirection/10)),
		"WSPD": formatDecimal(windSpeed, 1),
		"GST":  formatDecimal(0.6+windSpeed*(1.22+0.08*s.getNoise(gustStream, rowTime)), 1),
		"ATMP": formatDecimal(truth.air.TemperatureCelsius+0.15*s.getNoise(temperatureStream, rowTime), 1),
		"WTMP": formatDecimal(truth.waterTemperature, 1),
	}
	if s.hasWavesAt(rowTime) {
		s.addCombinedSea(values, truth.sea.Combined, rowTime)
	}
	for _, name := range slices.Concat(s.kind.absentColumns, s.fault.absentColumns) {
		delete(values, name)
	}
	return values
}

// measureSplit returns the station's .spec row.
func (s station) measureSplit(truth stationSample, rowTime time.Time) cells {
	factor := s.getHeightFactor(rowTime)
	swell, windSea := truth.sea.Swells[0], truth.sea.WindSea
	swellHeight := math.Sqrt(truth.sea.GetSwellEnergy())
	values := cells{"SwH": formatDecimal(swellHeight*factor, 1), "WWH": formatDecimal(windSea.Height*factor, 1), "STEEPNESS": "STEEP"}
	s.addCombinedSea(values, truth.sea.Combined, rowTime)
	if swellHeight > windSea.Height {
		values["STEEPNESS"] = "SWELL"
	}
	if swell.Height > 0 {
		values["SwP"], values["SwD"] = formatDecimal(s.measurePeriod(swell, rowTime), 1), formatCompassPoint(swell.Direction)
	}
	if windSea.Height > 0 {
		values["WWP"], values["WWD"] = formatDecimal(s.measurePeriod(windSea, rowTime), 1), formatCompassPoint(windSea.Direction)
	}
	return values
}

func (s station) addCombinedSea(values cells, combined ocean.Partition, rowTime time.Time) {
	values["WVHT"] = formatDecimal(combined.Height*s.getHeightFactor(rowTime), 1)
	values["DPD"] = formatDecimal(s.measurePeriod(combined, rowTime), 0)
	values["APD"] = formatDecimal(1.5+0.5*combined.Period, 1)
	values["MWD"] = formatBearing(combined.Direction + 7*s.getNoise(waveDirectionStream, rowTime))
}

func (s station) measurePeriod(partition ocean.Partition, rowTime time.Time) float64 {
	return partition.Period * (1 + 0.05*s.getNoise(periodStream, rowTime))
}

func formatDecimal(value float64, decimalCount int) string {
	return strconv.FormatFloat(value, 'f', decimalCount, 64)
}

func formatBearing(degrees float64) string { return strconv.Itoa(int(math.Round(degrees)+360) % 360) }

var compassPoints = strings.Fields("N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW")

func formatCompassPoint(degrees float64) string {
	return compassPoints[int(math.Round(degrees/22.5))%len(compassPoints)]
}
