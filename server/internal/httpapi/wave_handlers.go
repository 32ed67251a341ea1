package httpapi

import (
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"offing/server/internal/wavemodel"
)

func (s *Server) GetGrid(c *gin.Context, params GetGridParams) {
	step, err := s.Model.FindStep(s.getRequestedTime(params.Time))
	if err != nil {
		respondWithError(c, err)
		return
	}
	respondWithCompressedJSON(c, Grid{
		ValidTime:      step.ValidTime,
		CycleTime:      step.CycleTime,
		ModelName:      s.ModelName,
		IsSimulated:    s.IsModelSimulated,
		AvailableTimes: step.AvailableTimes,
		HeightURL:      buildTextureURL(step.StepID, wavemodel.HeightTexture),
		WindURL:        buildTextureURL(step.StepID, wavemodel.WindTexture),
		HeightTexture:  convertTextureLayout(step.HeightTexture),
		WindTexture:    convertTextureLayout(step.WindTexture),
	})
}

func (s *Server) GetTexture(c *gin.Context, cycleHour, validHour CompactHour, textureName GetTextureParamsTextureName) {
	step, err := wavemodel.ParseStepID(cycleHour, validHour)
	if err != nil {
		respondWithError(c, wavemodel.ErrNoTexture)
		return
	}
	texture, err := s.Model.ReadTexture(step, wavemodel.TextureName(textureName))
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Data(http.StatusOK, "image/png", texture)
}

func (s *Server) GetCell(c *gin.Context, params GetCellParams) {
	cell, err := s.Model.ReadCell(params.Lat, params.Lon, s.getRequestedTime(params.Time))
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Data(http.StatusOK, jsonContentType, appendCellJSON(make([]byte, 0, typicalCellJSONSize), cell))
}

// forecastBuffers spares each request the allocation of a 30 kB body.
var forecastBuffers = sync.Pool{New: func() any { return new([]byte) }}

func (s *Server) GetForecast(c *gin.Context, params GetForecastParams) {
	cells, err := s.Model.ReadSeries(params.Lat, params.Lon, s.Now().Truncate(time.Hour))
	if err != nil {
		respondWithError(c, err)
		return
	}
	body := forecastBuffers.Get().(*[]byte)
	defer forecastBuffers.Put(body)
	*body = appendForecastJSON((*body)[:0], cells)
	respondWithCompressedBody(c, *body)
}

func (s *Server) getRequestedTime(parameter *time.Time) time.Time {
	if parameter == nil {
		return s.Now()
	}
	return *parameter
}

func buildTextureURL(step wavemodel.StepID, name wavemodel.TextureName) string {
	return fmt.Sprintf("/textures/%s/%s/%s",
		wavemodel.FormatCompactHour(step.CycleTime), wavemodel.FormatCompactHour(step.ValidTime), name)
}

func convertTextureLayout(layout wavemodel.TextureLayout) TextureLayout {
	return TextureLayout{
		ColumnCount:    layout.ColumnCount,
		RowCount:       layout.RowCount,
		West:           layout.West,
		North:          layout.North,
		SpacingDegrees: layout.SpacingDegrees,
		Scale:          layout.Scale,
		Offset:         layout.Offset,
	}
}
