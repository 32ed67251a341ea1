DROP TABLE report_limit_entries, reports;
