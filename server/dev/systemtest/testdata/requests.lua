-- A wrk script that cycles through a file of requests, one "method<TAB>target<TAB>body" per line,
-- and prints its result as one line of JSON.
local requests, index = {}, 0

function init(arguments)
  local headers = { ["Accept-Encoding"] = "gzip" }
  local writeHeaders = { ["Content-Type"] = "application/json", ["Authorization"] = "Bearer " .. arguments[2] }
  for line in io.lines(arguments[1]) do
    local method, target, body = line:match("([^\t]+)\t([^\t]+)\t(.*)")
    requests[#requests + 1] = method == "GET" and wrk.format(method, target, headers)
      or wrk.format(method, target, writeHeaders, body)
  end
end

function request()
  index = index % #requests + 1
  return requests[index]
end

function done(summary, latency)
  local errors = summary.errors
  io.write(string.format(
    '\n{"requestCount":%d,"errorCount":%d,"byteCount":%d,"seconds":%f,"p99Microseconds":%d}\n',
    summary.requests, errors.connect + errors.read + errors.write + errors.status + errors.timeout,
    summary.bytes, summary.duration / 1e6, latency:percentile(99)))
end
