package waveingest

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/wavemodel"
)

func newStep(cycleHour, validHour int) wavemodel.StepID {
	return wavemodel.StepID{CycleTime: getHour(cycleHour), ValidTime: getHour(validHour)}
}

func TestFieldsAreSelectedByParameterAndLevel(t *testing.T) {
	h := newHarness(t)
	h.setFault(func(request modelRequest) bool { return request.isWave }, serveEdited(func(messages [][]byte) [][]byte {
		slices.Reverse(messages)
		return messages
	}))

	h.requirePass()

	assert.Equal(t, wavemodel.Cell{
		ValidTime: getHour(4), Height: 2.5, PeakPeriod: new(11.0), PeakDirection: new(300.0),
		WindSpeed: 5, WindDirection: 270, WindGust: new(9.5),
		Partitions: []wavemodel.Partition{
			{Height: 1.2, Period: 16.2, Direction: 202},
			{Height: 2.1, Period: 11.1, Direction: 301},
			{Height: 0.3, Period: 8.3, Direction: 103},
			{Height: 0.4, Period: 4, Direction: 264, IsWindSea: true},
		},
	}, h.readCurrentCell())
}

func TestWeatherCoversLand(t *testing.T) {
	h := newHarness(t)
	h.requirePass()

	actual, err := h.store.ReadAtmosphere(50, 80, h.now)

	require.NoError(t, err)
	assert.Equal(t, wavemodel.Atmosphere{
		ValidTime: getHour(4), AirTemperatureCelsius: 15, CloudCoverPercent: 40, WindSpeed: 5, WindDirection: 217,
	}, actual)
}

func TestClosestHourIsIngestedFirst(t *testing.T) {
	h := newHarness(t)
	h.now = getHour(4).Add(40 * time.Minute)

	h.requirePass()

	assert.Equal(t, []wavemodel.StepID{newStep(0, 5), newStep(0, 4), newStep(0, 6)}, h.takeWaveRequests())
}

func TestScheduleIsHourlyFor48HoursAndThenAlignedToThreeHours(t *testing.T) {
	actual := listValidTimes(getHour(4), 120)

	assert.Len(t, actual, 73)
	assert.Equal(t, []time.Time{getHour(51), getHour(52), getHour(54), getHour(57)}, actual[47:51])
	assert.Equal(t, getHour(123), actual[72])
}

func TestLaterPassDownloadsOnlyTheNewHour(t *testing.T) {
	h := newHarness(t)
	h.requirePass()
	h.takeWaveRequests()
	h.now = h.now.Add(time.Hour)

	h.requirePass()

	assert.Equal(t, []wavemodel.StepID{newStep(0, 7)}, h.takeWaveRequests())
}

func TestUnpublishedCycleFallsBackToThePreviousOne(t *testing.T) {
	for _, status := range []int{http.StatusNotFound, http.StatusForbidden} {
		h := newHarness(t)
		h.setFault(func(request modelRequest) bool { return request.step.CycleTime.Equal(midnight) }, serveStatus(status))

		h.requirePass()

		assert.Equal(t, newStep(-6, 4), h.getCurrentStep().StepID, "status %d", status)
	}
}

func TestUnpublishedCycleCostsThreeRequestsPerPass(t *testing.T) {
	h := newHarness(t)
	h.options.HorizonHours = 8
	h.setFault(func(request modelRequest) bool { return request.step.CycleTime.Equal(midnight) }, serveStatus(http.StatusNotFound))
	h.requirePass()
	h.takeWaveRequests()

	h.requirePass()

	assert.Len(t, h.takeWaveRequests(), 3)
}

func TestOneMissingFileDoesNotHideTheRestOfItsCycle(t *testing.T) {
	h := newHarness(t)
	h.setFault(func(request modelRequest) bool { return request.step == newStep(0, 4) }, serveStatus(http.StatusNotFound))

	h.requirePass()

	actual, err := h.store.FindStep(getHour(5))
	require.NoError(t, err)
	assert.Equal(t, newStep(0, 5), actual.StepID)
}

func TestSupersededStepKeepsOnlyItsTextures(t *testing.T) {
	h := newHarness(t)
	h.requirePass()
	h.now = getHour(6)

	h.requirePass()

	assert.Equal(t, newStep(6, 6), h.getCurrentStep().StepID)
	assert.Equal(t, []string{"height.png", "wind.png"}, listFileNames(t, h.store.GetStepPath(newStep(0, 6))))
}

func TestPastStepsArePrunedOnceCurrentOnesExist(t *testing.T) {
	h := newHarness(t)
	h.requirePass()
	h.now = getHour(30)

	h.requirePass()

	assert.Equal(t, []time.Time{getHour(30), getHour(31), getHour(32)}, h.getCurrentStep().AvailableTimes)
}

func TestNewRejectsAHorizonThatCannotFitOnDisk(t *testing.T) {
	_, err := New(Options{HorizonHours: 384})

	require.ErrorContains(t, err, "expected 0 to 240")
}
