package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"offing/server/internal/report"
)

func (s *Server) CreateReport(c *gin.Context) {
	var body ReportSubmission
	if c.ShouldBindJSON(&body) != nil {
		// The decoder's error can quote the fix.
		respondWithError(c, invalidFieldError{"body", "is malformed"})
		return
	}
	submission := convertSubmission(body)
	created, err := s.createReportWithinAddressLimit(c, submission)
	if limitError, ok := errors.AsType[report.RateLimitError](err); ok {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(limitError.RetryAfter.Seconds()))))
	}
	if errors.Is(err, report.ErrNoteTooLong) {
		err = invalidFieldError{"note", "must have at most 140 characters"}
	}
	if err != nil {
		respondWithError(c, err)
		return
	}
	// The generated CreatedReport repeats Report's fields instead of embedding it.
	c.JSON(http.StatusCreated, struct {
		Report
		DeleteToken string `json:"deleteToken"`
	}{convertReport(created), submission.DeleteToken})
}

func (s *Server) createReportWithinAddressLimit(c *gin.Context, submission report.Submission) (report.Report, error) {
	ctx := c.Request.Context()
	limitErr := s.ReportAddressLimit.Charge(ctx, c.ClientIP())
	if limitErr == nil {
		return s.Reports.Create(ctx, submission)
	}
	// A client takes 429 to mean that nothing was published, so the retry of an accepted report must not get it.
	if previous, err := s.Reports.FindPrevious(ctx, submission); !errors.Is(err, report.ErrNotFound) {
		return previous, err
	}
	return report.Report{}, limitErr
}

func (s *Server) ListReports(c *gin.Context, params ListReportsParams) {
	box, err := report.ParseBoundingBox(params.Bbox)
	if err != nil {
		respondWithError(c, invalidFieldError{"bbox", err.Error()})
		return
	}
	reports, err := s.Reports.List(c.Request.Context(), box)
	if err != nil {
		respondWithError(c, err)
		return
	}
	list := ReportList{Reports: make([]Report, len(reports)), ServerTime: s.Now().UTC()}
	for index, published := range reports {
		list.Reports[index] = convertReport(published)
	}
	respondWithCompressedJSON(c, list)
}

func (s *Server) GetReport(c *gin.Context, id uuid.UUID) {
	published, err := s.Reports.Get(c.Request.Context(), id)
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, convertReport(published))
}

func (s *Server) DeleteReport(c *gin.Context, id uuid.UUID) {
	scheme, deleteToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		respondWithError(c, invalidFieldError{"Authorization", "must be Bearer and the delete token"})
		return
	}
	if err := s.Reports.Delete(c.Request.Context(), id, strings.TrimSpace(deleteToken)); err != nil {
		respondWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
